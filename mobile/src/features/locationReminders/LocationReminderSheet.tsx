import { zodResolver } from '@hookform/resolvers/zod';
import {
  addLocationReminder,
  isAtGeofenceLimit,
  REMINDER_DEFAULTS,
  savePlace,
} from '@nowlane/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccountQuery } from '../../store/hooks';
import { useCommit } from '../undo/useCommit';
import { LocationNotice, type LocationNoticeName } from './LocationNotice';
import {
  locationFormSchema,
  LocationReminderFields,
  type LocationFormValues,
} from './LocationReminderFields';
import { PlaceChooser, type SelectedPlace } from './PlaceChooser';
import { useLocationPermission } from './useLocationPermission';

/** Fixed, so that the search field does not move as results come and go. */
const SEARCH_HEIGHT = 520;

type LocationReminderSheetProps = { taskId: string; onUseTime: () => void; onClose: () => void };

type Step = 'requesting' | 'place' | 'details' | LocationNoticeName;

/** Asks for foreground location when it opens, and for background location when the user saves. */
export function LocationReminderSheet({
  taskId,
  onUseTime,
  onClose,
}: LocationReminderSheetProps): ReactNode {
  const commit = useCommit();
  const { geofencing } = useServices();
  const { access, requestAccess } = useLocationPermission();
  const isAtLimit = useAccountQuery(({ rows }) => isAtGeofenceLimit(rows));
  const [requestedStep, setStep] = useState<Step>('requesting');
  const form = useForm<LocationFormValues>({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {
      radiusM: REMINDER_DEFAULTS.radiusM,
      trigger: 'arrive',
      name: '',
      shouldSavePlace: false,
    },
  });

  useEffect(() => {
    if (isAtLimit) return;
    requestAccess('foreground').then(
      () => setStep('place'),
      () => setStep('denied'),
    );
  }, [isAtLimit, requestAccess]);

  function resolveStep(): Step {
    if (isAtLimit) return 'limitReached';
    if (requestedStep === 'requesting') return requestedStep;
    if (access === 'denied' || access === 'approximate') return access;
    return requestedStep === 'backgroundDenied' && access === 'granted' ? 'details' : requestedStep;
  }

  function choosePlace({ lat, lng, name }: SelectedPlace): void {
    form.setValue('center', { lat, lng });
    form.setValue('name', name);
    setStep('details');
  }

  function saveReminder({ center, name, shouldSavePlace, ...fields }: LocationFormValues): void {
    const placeName = name || t('locationReminders.currentPositionName');
    onClose();
    commit(
      (context) => [
        ...addLocationReminder(context, taskId, { ...center, ...fields, placeName }),
        ...(shouldSavePlace ? savePlace(context, { ...center, name }) : []),
      ],
      { message: t('locationReminders.saved') },
    );
  }

  const submitForm = form.handleSubmit((values) => {
    if (access === 'granted') saveReminder(values);
    else setStep('backgroundReason');
  });

  const requestAccessAndSave = form.handleSubmit(async (values) => {
    if ((await requestAccess('background')) === 'granted') saveReminder(values);
    else setStep('backgroundDenied');
  });

  function renderStep(step: Step): ReactNode {
    switch (step) {
      case 'requesting':
        return <LoadingState message={t('locationReminders.requesting')} />;
      case 'place':
        return <PlaceChooser onChoose={choosePlace} />;
      case 'details':
        return <LocationReminderFields form={form} onChangePlace={() => setStep('place')} />;
      default:
        return (
          <LocationNotice
            name={step}
            onContinue={() => void requestAccessAndSave()}
            onUseTime={onUseTime}
          />
        );
    }
  }

  const step = resolveStep();
  return (
    <Sheet
      visible
      title={t('locationReminders.title')}
      height={step === 'place' ? SEARCH_HEIGHT : undefined}
      onClose={onClose}
      footer={
        step === 'details' && (
          <>
            {!geofencing && (
              <Banner
                icon="smartphone"
                message={t('locationReminders.phoneGivesAlert')}
                detail={t('locationReminders.phoneGivesAlertDetail')}
              />
            )}
            <Button label={t('locationReminders.save')} onPress={() => void submitForm()} />
          </>
        )
      }
    >
      {renderStep(step)}
    </Sheet>
  );
}
