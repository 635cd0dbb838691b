import {createContext, useContext, useEffect, type RefObject} from 'react';
import type {View} from 'react-native';

type Frame = RefObject<View | null>;
type TakeBack = () => void;

/** What a form learns from the fields within it. */
export interface FormFields {
  markInvalid: (frame: Frame) => TakeBack;
  markBusy: () => TakeBack;
  invalidViews: () => View[];
  /** Waits for the busy fields. False if that left one with an error. */
  settle: () => Promise<boolean>;
}

export const FormFieldsContext = createContext<FormFields | undefined>(
  undefined,
);

export function createFormFields(): FormFields {
  const invalid = new Set<Frame>();
  const busy = new Set<Promise<void>>();
  return {
    markInvalid(frame) {
      invalid.add(frame);
      return () => invalid.delete(frame);
    },
    markBusy() {
      let end = (): void => undefined;
      const work = new Promise<void>(resolve => (end = resolve));
      busy.add(work);
      return () => {
        busy.delete(work);
        end();
      };
    },
    invalidViews: () => [...invalid].flatMap(({current}) => current ?? []),
    async settle() {
      const before = new Set(invalid);
      await Promise.all(busy);
      return [...invalid].every(frame => before.has(frame));
    },
  };
}

/** A Save that leaves this field with an error scrolls to it. */
export function useShownWhenInvalid(frame: Frame, isInvalid: boolean): void {
  const form = useContext(FormFieldsContext);
  useEffect(
    () => (isInvalid ? form?.markInvalid(frame) : undefined),
    [form, frame, isInvalid],
  );
}

/** Makes Save wait while this field is getting its value ready. */
export function useHoldSave(isBusy: boolean): void {
  const form = useContext(FormFieldsContext);
  useEffect(() => (isBusy ? form?.markBusy() : undefined), [form, isBusy]);
}
