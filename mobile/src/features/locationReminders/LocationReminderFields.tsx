import {
  latitudeSchema,
  LIMITS,
  longitudeSchema,
  reminderFieldsSchema,
  textSchema,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { InlineButton } from '../../components/InlineButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { RegionMap } from './RegionMap';

const RADIUS_STEP_M = 100;

const { radiusM: radiusSchema, trigger: triggerSchema } = reminderFieldsSchema.shape;

export const locationFormSchema = z
  .object({
    center: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    radiusM: radiusSchema,
    trigger: triggerSchema.unwrap(),
    name: textSchema.trim().max(LIMITS.nameLength),
    shouldSavePlace: z.boolean(),
  })
  .refine(({ name, shouldSavePlace }) => name !== '' || !shouldSavePlace, { path: ['name'] });

export type LocationFormValues = z.output<typeof locationFormSchema>;

type LocationReminderFieldsProps = {
  form: UseFormReturn<LocationFormValues>;
  onChangePlace: () => void;
};

function formatRadius(radiusM: number): string {
  return t('locationReminders.metres', { count: radiusM });
}

export function LocationReminderFields({
  form: { control, setValue },
  onChangePlace,
}: LocationReminderFieldsProps): ReactNode {
  const [center, radiusM, trigger, shouldSavePlace] = useWatch({
    control,
    name: ['center', 'radiusM', 'trigger', 'shouldSavePlace'],
  });

  return (
    <View style={styles.fields}>
      <SegmentedControl
        role="radio"
        label={t('locationReminders.trigger')}
        options={triggerSchema
          .unwrap()
          .options.map((value) => ({ value, label: t(`locationReminders.triggers.${value}`) }))}
        value={trigger}
        onChange={(value) => setValue('trigger', value)}
      />
      <ListCard>
        <RegionMap
          region={{ ...center, radiusM }}
          label={t('locationReminders.mapLabel', { radius: formatRadius(radiusM) })}
          onMove={(value) => setValue('center', value)}
        />
        <ListRow
          title={t('locationReminders.radius')}
          trailing={
            <Stepper
              label={t('locationReminders.radius')}
              value={radiusM}
              min={LIMITS.minRadiusM}
              max={LIMITS.maxRadiusM}
              step={RADIUS_STEP_M}
              formatValue={formatRadius}
              onChange={(value) => setValue('radiusM', value)}
            />
          }
        />
      </ListCard>
      <View style={styles.hintRow}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('locationReminders.mapHint')}
        </Text>
        <InlineButton label={t('locationReminders.changePlace')} onPress={onChangePlace} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('locationReminders.name')}
        placeholder={t('locationReminders.namePlaceholder')}
        invalidMessage={t('locationReminders.nameRequired')}
        maxLength={LIMITS.nameLength}
      />
      <Card padded={false}>
        <SwitchRow
          icon="star"
          title={t('locationReminders.keepPlace')}
          value={shouldSavePlace}
          onChange={(value) => setValue('shouldSavePlace', value)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hint: { flex: 1 },
});
