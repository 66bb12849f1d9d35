import type { TemplateContent } from '@nowlane/core';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';

export type ListedTemplate = TemplateContent & { id: string; builtIn: boolean };

export type BuiltInTemplate = ListedTemplate & { icon: IconName; description: string };

const DEFINITIONS = [
  { id: 'projectKickoff', icon: 'flag' },
  { id: 'morningRoutine', icon: 'sunrise' },
  { id: 'weeklyReview', icon: 'compass' },
  { id: 'groceryRun', icon: 'shopping-cart' },
  { id: 'householdChores', icon: 'home' },
] as const;

export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = DEFINITIONS.map(({ id, icon }) => {
  const { items, ...labels } = t(`templates.builtIn.${id}`, { returnObjects: true });
  return { ...labels, id, icon, items: [...items], builtIn: true };
});
