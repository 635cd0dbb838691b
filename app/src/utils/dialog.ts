import {create} from 'zustand';

export interface Choice<T> {
  label: string;
  value: T;
  destructive?: boolean;
}

interface Question<T> {
  title: string;
  message?: string;
  /** The first is the main one. */
  choices: Choice<T>[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  answer: (index?: number) => void;
}

export const useQuestions = create<OpenQuestion[]>(() => []);

/** Asks the owner to pick one of several answers. Gives undefined if they back out. */
export function choose<const T>(question: Question<T>): Promise<T | undefined> {
  return new Promise(resolve => {
    const open: OpenQuestion = {
      ...question,
      answer: index => {
        useQuestions.setState(all => all.filter(one => one !== open), true);
        resolve(
          index === undefined ? undefined : question.choices[index]?.value,
        );
      },
    };
    useQuestions.setState(all => [...all, open], true);
  });
}

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Confirmation): Promise<boolean> {
  const choices = [{label: confirmLabel, value: true, destructive}];
  return (await choose({...question, choices})) ?? false;
}

/** Tells the owner something that must be read, such as why an action was refused. */
export async function inform(title: string, message?: string): Promise<void> {
  await choose({title, message, choices: [], cancelLabel: 'OK'});
}
