import type { ImportWarning, WarningCode } from '@nowlane/core/import';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconAvatar } from '../../components/IconAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';

const WARNINGS_PER_PAGE = 50;

/** With these, part of the source does not arrive. The others report where something moved. */
const LOSS_CODES: readonly WarningCode[] = [
  'fileSkipped',
  'rowSkipped',
  'notesTruncated',
  'dateUnreadable',
  'repeatUnsupported',
  'planRequired',
];

type WarningListProps = { warnings: readonly ImportWarning[] };

function WarningGroup({ code, warnings }: WarningListProps & { code: WarningCode }): ReactNode {
  const { locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(WARNINGS_PER_PAGE);
  const groupTitle = t(`importExport.warnings.${code}.title`);

  return (
    <>
      <ListRow
        leading={
          LOSS_CODES.includes(code) ? (
            <IconAvatar icon="alert-circle" tone="warning" />
          ) : (
            <IconAvatar icon="info" />
          )
        }
        title={groupTitle}
        value={warnings.length.toLocaleString(locale)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={groupTitle}
        onClose={() => setIsOpen(false)}
        contentStyle={styles.content}
      >
        <Text color="textSecondary">{t(`importExport.warnings.${code}.detail`)}</Text>
        <ListCard>
          {warnings.slice(0, visibleCount).map(({ rowNumber, title, value }, index) => (
            <View key={index} accessible style={styles.warning}>
              <Text variant="row" numberOfLines={2}>
                {rowNumber ? t('importExport.warnings.row', { rowNumber, title }) : title}
              </Text>
              {value ? (
                <Text variant="caption" color="textSecondary" numberOfLines={3}>
                  {value}
                </Text>
              ) : null}
            </View>
          ))}
        </ListCard>
        {warnings.length > visibleCount && (
          <Button
            variant="text"
            label={t('importExport.warnings.showMore')}
            onPress={() => setVisibleCount(visibleCount + WARNINGS_PER_PAGE)}
          />
        )}
      </Sheet>
    </>
  );
}

export function WarningSection({ warnings }: WarningListProps): ReactNode {
  if (warnings.length === 0) return null;
  const codes = Array.from(new Set(warnings.map(({ code }) => code))).sort(
    (a, b) => Number(LOSS_CODES.includes(b)) - Number(LOSS_CODES.includes(a)),
  );
  return (
    <>
      <SectionHeader title={t('importExport.warnings.title')} />
      <ListCard>
        {codes.map((code) => (
          <WarningGroup
            key={code}
            code={code}
            warnings={warnings.filter((warning) => warning.code === code)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  warning: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
