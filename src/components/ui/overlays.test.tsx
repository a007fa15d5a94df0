import { pressControl, renderApp } from '@test/renderApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { showToast } from './Toast';

describe('Sheet', () => {
  function renderSheet({ isOpen = true, onClose = jest.fn(), onPress = jest.fn() }): void {
    render(
      <Sheet title="Add zone" isOpen={isOpen} onClose={onClose}>
        <Button label="Location" onPress={onPress} />
      </Sheet>,
    );
  }

  it('renders no content while closed', () => {
    renderSheet({ isOpen: false });

    expect(screen.queryByText('Location')).not.toBeOnTheScreen();
  });

  it('passes a press to its content', async () => {
    const onPress = jest.fn();
    renderSheet({ onPress });

    await pressControl('button', 'Location');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('closes on hardware back', () => {
    const onClose = jest.fn();
    renderSheet({ onClose });

    fireEvent(screen.getByLabelText('Add zone'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmDialog', () => {
  /** Returns the array to which the dialog's results are appended. */
  function renderDialog(): string[] {
    const results: string[] = [];
    render(
      <ConfirmDialog
        isOpen
        icon="trash"
        title="Delete Office?"
        message="This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => results.push('confirmed')}
        onCancel={() => results.push('cancelled')}
      />,
    );
    return results;
  }

  it.each([
    { buttonName: 'Delete', expectedResult: 'confirmed' },
    { buttonName: 'Cancel', expectedResult: 'cancelled' },
  ])('is $expectedResult by $buttonName', async ({ buttonName, expectedResult }) => {
    const results = renderDialog();

    await pressControl('button', buttonName);

    expect(results).toEqual([expectedResult]);
  });

  it('is cancelled by a press on the backdrop', () => {
    const results = renderDialog();

    fireEvent.press(screen.getByTestId('backdrop'));

    expect(results).toEqual(['cancelled']);
  });

  it('hides the backdrop from TalkBack', () => {
    renderDialog();

    expect(screen.getByTestId('backdrop')).toHaveProp('importantForAccessibility', 'no');
  });
});

describe('showToast', () => {
  async function showUndoToast(onPress = jest.fn()): Promise<void> {
    await renderApp();
    await act(async () =>
      showToast({ message: 'Mom removed', action: { label: 'Undo', onPress } }),
    );
  }

  it('runs the action when it is pressed', async () => {
    const onUndo = jest.fn();
    await showUndoToast(onUndo);

    await pressControl('button', 'Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('hides the toast when its action is pressed', async () => {
    await showUndoToast();

    await pressControl('button', 'Undo');

    expect(screen.queryByText('Mom removed')).not.toBeOnTheScreen();
  });
});
