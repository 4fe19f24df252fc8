// Reading an input gives { value } or { problem }. A problem's code names its message, and its
// other fields fill that message in.
export function accept(value) {
  return { value };
}

export function refuse(code, details) {
  return { problem: { code, ...details } };
}

export function combine(readings) {
  const values = {};
  const problems = {};
  for (const [field, { value, problem }] of Object.entries(readings)) {
    if (problem) problems[field] = problem;
    else values[field] = value;
  }
  return { values, problems };
}

export function isBlank(text) {
  return text.trim() === '';
}
