import type { ReactElement } from 'react';

import { Divider } from '../../components/ui/Divider';
import { TitledCard } from '../../components/ui/TitledCard';
import { STATUS_APPEARANCES } from '../../constants/assetStatuses';
import type { Asset } from '../../types/api';
import { capitaliseFirstLetter } from '../../utils/capitaliseFirstLetter';
import { formatDate } from '../../utils/formatDate';
import { formatCost } from '../../utils/formatNumber';
import { ContactField, CopyableField, LocationField } from './ActionFields';
import { DetailField, FieldRow } from './DetailField';
import { WarrantySection } from './WarrantySection';

interface Props {
  asset: Asset;
}

export function AssetSections({ asset }: Props): ReactElement {
  const { assignedAt, assignedTo, condition, currency, purchaseCost, purchaseDate } = asset;

  return (
    <>
      <TitledCard title="Identity">
        <FieldRow>
          <CopyableField label="Code" value={asset.code} />
          <CopyableField label="Serial" value={asset.serialNumber} />
        </FieldRow>
        <Divider />
        <FieldRow>
          <DetailField label="Name" value={asset.name} />
          <DetailField label="Category" value={asset.category} />
        </FieldRow>
        <Divider />
        <FieldRow>
          <DetailField label="Brand" value={asset.brand} />
          <DetailField label="Model" value={asset.model} />
        </FieldRow>
      </TitledCard>

      <TitledCard title="State">
        <FieldRow>
          <DetailField label="Status" value={STATUS_APPEARANCES[asset.status].label} />
          <DetailField label="Condition" value={condition && capitaliseFirstLetter(condition)} />
        </FieldRow>
      </TitledCard>

      <TitledCard title="Location and Assignment">
        <FieldRow>
          <LocationField label="Location" value={asset.location} />
          <DetailField label="Assigned to" value={assignedTo && assignedTo.name} />
        </FieldRow>
        <Divider />
        <FieldRow>
          <DetailField label="Department" value={assignedTo && assignedTo.department} />
          <DetailField label="Assigned on" value={assignedAt && formatDate(assignedAt)} />
        </FieldRow>
      </TitledCard>

      <TitledCard title="Purchase">
        <FieldRow>
          <DetailField label="Date" value={purchaseDate && formatDate(purchaseDate)} />
          <DetailField label="Order reference" value={asset.orderRef} />
        </FieldRow>
        <Divider />
        <FieldRow>
          <DetailField label="Cost" value={purchaseCost && formatCost(purchaseCost, currency)} />
          <DetailField label="Currency" value={currency} />
        </FieldRow>
      </TitledCard>

      <TitledCard title="Supplier">
        <FieldRow>
          <DetailField label="Name" value={asset.supplierName} />
        </FieldRow>
        <Divider />
        <FieldRow>
          <ContactField label="Contact" value={asset.supplierContact} />
        </FieldRow>
      </TitledCard>

      <WarrantySection warrantyEnd={asset.warrantyEnd} />
    </>
  );
}
