import type {StockImport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {plural} from '../../../utils/plural';
import {useAction} from '../../../utils/useAction';
import {undoImport} from '../undoImport';

const nameOf = ({fileName}: StockImport): string => fileName || 'Stock list';

async function askAndUndo(done: StockImport): Promise<void> {
  const agreed = await confirm({
    title: 'Undo this import?',
    message: `This removes the ${plural(done.itemCount, 'item')} that ${nameOf(done)} added, stock included. You can import the file again.`,
    confirmLabel: 'Undo import',
    destructive: true,
  });
  if (agreed) await undoImport(done.id);
}

/** The imports that have not been undone. A shop without any sees nothing. */
export function EarlierImports(): ReactElement | null {
  const format = useFormat();
  const action = useAction();
  const {data: imports = []} = useAll('listStockImports');
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeading title="Earlier imports" />
      {action.error ? <Notice tone="negative" message={action.error} /> : null}
      <RowGroup>
        {imports.map(done => (
          <ListRow
            key={done.id}
            title={nameOf(done)}
            subtitle={`${plural(done.itemCount, 'item')} · ${format.dayTime(done.createdAt)}`}
            trailing={
              <Button
                variant="plain"
                label="Undo"
                accessibilityLabel={`Undo the import of ${nameOf(done)}`}
                disabled={action.busy}
                onPress={() => action.run(() => askAndUndo(done))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
