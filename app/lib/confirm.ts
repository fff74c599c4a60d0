import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete vehicle", never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<(Question & { answer: (agreed: boolean) => void }) | null>(() => null);

/** Asks in the app's one dialog, since `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState(null, true);
      resolve(agreed);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}
