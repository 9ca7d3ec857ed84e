import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import type { Database } from '../../../storage/database';
import { type RiskAssessment, riskAssessmentCollection } from '../risk-assessment.schema';

type Name = string | RegExp;

export function selectOption(groupLabel: Name, name: Name): Promise<void> {
  return userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
}

/** Replaces the text of the field and waits for the draft write that follows. */
export async function enterText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function listAssessments(app: { readDatabase: () => Database }): readonly RiskAssessment[] {
  return app.readDatabase().getCollection(riskAssessmentCollection).list();
}
