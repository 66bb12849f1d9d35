import { MAPPED_FIELDS, type ColumnMapping, type Table } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import type { Option } from '../../components/OptionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { OptionRow } from '../settings/OptionRow';

const MAX_EXAMPLE_LENGTH = 60;

type MappingSectionProps = {
  table: Table;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
};

export function MappingSection({ table, mapping, onChange }: MappingSectionProps): ReactNode {
  const [firstRow] = table.rows;
  if (!firstRow) return null;
  const columns: Option<number | null>[] = table.columnNames.map((name, index) => ({
    value: index,
    label: name || t('importExport.mapping.unnamed', { number: index + 1 }),
    description: table.rows
      .find(({ cells }) => cells[index])
      ?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH),
  }));

  return (
    <>
      <SectionHeader title={t('importExport.mapping.title')} />
      <ListCard>
        {MAPPED_FIELDS.filter((field) => field !== 'id' || !firstRow.id).map((field) => (
          <OptionRow
            key={field}
            title={t(`importExport.mapping.fields.${field}`)}
            hint={t('importExport.mapping.hint')}
            options={
              field === 'title' ? columns : [...columns, { value: null, label: t('common.none') }]
            }
            value={mapping[field]}
            onChange={(index) => onChange({ ...mapping, [field]: index })}
          />
        ))}
      </ListCard>
    </>
  );
}
