import { checkName, MAX_CURRENCY_LENGTH, MULTIPLIER, RATE } from '../validation/limits';
import { combine } from '../validation/readings';
import { readNumber, readNumberOr, writeNumber } from '../validation/typedNumbers';

export function fillRatesForm(settings, decimalMark) {
  return {
    overtimeRate: writeNumber(settings.overtimeRate, decimalMark),
    currencySymbol: settings.currencySymbol,
    sundayMultiplier: writeNumber(settings.sundayMultiplier, decimalMark),
    holidayMultiplier: writeNumber(settings.holidayMultiplier, decimalMark),
  };
}

export function validateRatesForm(form, decimalMark) {
  return combine({
    overtimeRate: readNumber(form.overtimeRate, RATE, decimalMark),
    currencySymbol: checkName(form.currencySymbol, MAX_CURRENCY_LENGTH),
    sundayMultiplier: readNumberOr(1, form.sundayMultiplier, MULTIPLIER, decimalMark),
    holidayMultiplier: readNumberOr(1, form.holidayMultiplier, MULTIPLIER, decimalMark),
  });
}
