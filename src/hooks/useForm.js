import { useState } from 'react';

// Holds what was typed. `validate` maps it to { values, problems }.
export function useForm({ fill, validate }) {
  const [initial] = useState(fill);
  const [typed, setTyped] = useState(initial);
  const [showsProblems, setShowsProblems] = useState(false);
  const [inputs] = useState(() => new Map());
  const { values, problems } = validate(typed);

  const change = (changes) => setTyped((current) => ({ ...current, ...changes }));

  const feedback = (name) => ({
    problem: showsProblems ? problems[name] : undefined,
    ref: (input) => {
      inputs.set(name, input);
    },
  });

  const field = (name) => ({
    value: typed[name],
    onChange: (value) => change({ [name]: value }),
    ...feedback(name),
  });

  // Says whether the form can be saved. If not, shows its problems and moves to the first.
  function check() {
    const [firstMistake] = Object.keys(problems);
    if (!firstMistake) return true;
    setShowsProblems(true);
    inputs.get(firstMistake)?.focus();
    return false;
  }

  const isChanged = JSON.stringify(typed) !== JSON.stringify(initial);
  return { typed, values, problems, isChanged, change, field, feedback, check };
}
