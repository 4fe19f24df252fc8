import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

const OpenQuestionContext = createContext(null);
const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [openQuestion, setOpenQuestion] = useState(null);

  const confirm = useCallback(async (question) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise((answer) => setOpenQuestion({ ...question, answer }));
    setOpenQuestion(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <OpenQuestionContext value={openQuestion}>{children}</OpenQuestionContext>
    </ConfirmContext>
  );
}

// Gives a function that asks a question in a dialog. It resolves to whether the user agreed, or
// to null if they closed the dialog without an answer.
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function useOpenQuestion() {
  return useContext(OpenQuestionContext);
}
