import type { ReactElement, ReactNode } from 'react';

import { useProfileQuery } from '../../hooks/queries/useProfileQuery';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  action?: ReactNode;
}

/** A tab's header, with the organisation's name as its subtitle. */
export function OrganisationHeader({ title, action }: Props): ReactElement {
  const { data: profile } = useProfileQuery();

  return <ScreenHeader title={title} subtitle={profile?.organisation.name} action={action} />;
}
