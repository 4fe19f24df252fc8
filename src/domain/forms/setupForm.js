// First launch is the rates form and one form for each shift type, saved together.
import { firstOfWeek } from '../dates';
import { isBlank } from '../validation/readings';
import { fillRatesForm, validateRatesForm } from './ratesForm';
import { fillShiftTypeForm, validateShiftTypeForm } from './shiftTypeForm';

export function fillSetupForm({ settings, shiftTypes }, decimalMark) {
  return {
    ...settings,
    ...fillRatesForm(settings, decimalMark),
    typeForms: shiftTypes.map((shiftType) => fillShiftTypeForm(shiftType, decimalMark)),
  };
}

export function findDayForm(typeForms) {
  return typeForms.find((typeForm) => typeForm.kind === 'day') ?? typeForms[0];
}

export function typeFieldName(typeForm, field) {
  return `${typeForm.id}.${field}`;
}

function validateTypeForms(typeForms, decimalMark) {
  const dayForm = findDayForm(typeForms);
  const shiftTypes = [];
  const problems = {};

  for (const [index, typeForm] of typeForms.entries()) {
    const takesDayRate = typeForm !== dayForm && isBlank(typeForm.baseRate);
    const filled = takesDayRate ? { ...typeForm, baseRate: dayForm.baseRate } : typeForm;
    const result = validateShiftTypeForm(filled, typeForms.slice(0, index), decimalMark);

    shiftTypes.push(result.values);
    for (const [field, problem] of Object.entries(result.problems)) {
      const isShownUnderDay = takesDayRate && field === 'baseRate';
      if (!isShownUnderDay) problems[typeFieldName(typeForm, field)] = problem;
    }
  }
  return { shiftTypes, problems };
}

export function validateSetupForm({ typeForms, ...settingsForm }, today, decimalMark) {
  const types = validateTypeForms(typeForms, decimalMark);
  const rates = validateRatesForm(settingsForm, decimalMark);
  const biweeklyAnchor = firstOfWeek(today, settingsForm.weekStart);
  const settings = { ...settingsForm, ...rates.values, biweeklyAnchor };
  return {
    values: { settings, shiftTypes: types.shiftTypes },
    problems: { ...types.problems, ...rates.problems },
  };
}
