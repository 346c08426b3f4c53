import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { describeRequestError } from '../../components/states/describeRequestError';
import { OFFLINE_MESSAGE } from '../../constants/messages';
import { useShowToast } from '../../context/ToastContext';
import { MAX_LABEL_COUNT } from '../../domain/paper/printJob';
import type { AssetSelection } from '../../hooks/useAssetSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Asset } from '../../types/api';

const LIMIT_MESSAGE = `The first ${MAX_LABEL_COUNT} are selected: the most for one print job.`;

interface SelectAllPages {
  isAllSelected: boolean;
  selectAll: () => Promise<void>;
}

/** "Select all" covers the whole list, so it first loads the pages not yet scrolled to. */
export function useSelectAllPages(
  query: UseInfiniteQueryResult<Asset[]>,
  selection: AssetSelection,
): SelectAllPages {
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  async function selectAll(): Promise<void> {
    if (!isOnline && needsNextPage(query)) {
      showToast({ kind: 'error', message: OFFLINE_MESSAGE });
      return;
    }

    let result = query;
    while (needsNextPage(result)) {
      result = await result.fetchNextPage({ cancelRefetch: false });
      if (!result.isSuccess) {
        showToast({ kind: 'error', message: describeRequestError(result.error).title });
        return;
      }
    }

    const assets = result.data ?? [];
    selection.addAssets(assets.slice(0, MAX_LABEL_COUNT));
    if (result.hasNextPage || assets.length > MAX_LABEL_COUNT) {
      showToast({ kind: 'info', message: LIMIT_MESSAGE });
    }
  }

  const selectableCount = Math.min(query.data?.length ?? 0, MAX_LABEL_COUNT);
  const isAllSelected = !needsNextPage(query) && selection.selectedAssets.size >= selectableCount;

  return { isAllSelected, selectAll };
}

function needsNextPage({ hasNextPage, data = [] }: UseInfiniteQueryResult<Asset[]>): boolean {
  return hasNextPage && data.length < MAX_LABEL_COUNT;
}
