import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type {TextInput} from 'react-native';

type InputRef = RefObject<TextInput | null>;

const Inputs = createContext<Set<InputRef> | undefined>(undefined);

/** Within it, Next moves to the following field. Pages and sheets provide one. */
export function FieldOrder({children}: {children: ReactNode}): ReactElement {
  const [inputs] = useState(() => new Set<InputRef>());
  return <Inputs value={inputs}>{children}</Inputs>;
}

function locate(
  input: TextInput,
): Promise<{input: TextInput; x: number; y: number}> {
  return new Promise(resolve =>
    input.measureInWindow((x, y) => resolve({input, x, y})),
  );
}

/** Returns what the Next key does. Order is by place on screen, as lines come and go in a form. */
export function useNextField(
  own: InputRef,
  editable: boolean,
): () => Promise<void> {
  const inputs = useContext(Inputs);
  useEffect(() => {
    if (!editable) return;
    inputs?.add(own);
    return () => void inputs?.delete(own);
  }, [inputs, own, editable]);

  return async () => {
    const places = await Promise.all(
      [...(inputs ?? [])].flatMap(({current}) =>
        current ? [locate(current)] : [],
      ),
    );
    places.sort((a, b) => Math.round(a.y - b.y) || a.x - b.x);
    const next =
      places[places.findIndex(({input}) => input === own.current) + 1];
    if (next) next.input.focus();
    else own.current?.blur();
  };
}
