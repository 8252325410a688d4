import {
  confirmDoseSchedule,
  createDoseDraft,
  type DoseDraft,
  toDoseSchedule,
} from '@/domain/doses/doseDraft';

import type { startCard } from './card';

export const ANTIBIOTIC = {
  name: 'Velmorin',
  strength: '250 mg',
  instructions: 'Take one three times a day for 7 days.',
};

/** Does what the dose sheet does when the user makes `changes` and confirms. */
export async function confirmDoses(
  { services, saveChanges, pressAction }: Awaited<ReturnType<typeof startCard>>,
  changes: Partial<DoseDraft> = {},
) {
  const now = services.clock.getNow();
  await saveChanges((capture) => {
    const draft = { ...createDoseDraft(capture, now), ...changes };
    return confirmDoseSchedule(capture, toDoseSchedule(draft, now));
  });
  return pressAction('createDoseReminders');
}
