import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { installBackButton } from '../../../dev/testing/backButton';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderView } from '../../../dev/testing/renderView';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonPair } from './ButtonPair';
import { ModalSheet } from './ModalSheet';

afterEach(() => jest.restoreAllMocks());

describe('AppText in Arabic', () => {
  test.each([
    ['Sam B.', 'ltr'],
    ['10:19 – 10:41', 'rtl'],
  ])('reads "%s" as %s', async (text, writingDirection) => {
    await renderView(<AppText>{text}</AppText>, { locale: 'ar' });

    expect(screen.getByText(text)).toHaveStyle({ writingDirection });
  });
});

describe('ModalSheet', () => {
  function RerenderingSheet({ onClose }: { onClose(): void }) {
    useAppSelector(selectIsOffline);
    return <ModalSheet title="Lower" onClose={() => onClose()} />;
  }

  test('hides the screen behind it from screen readers', async () => {
    await renderView(
      <>
        <Button label="Behind" onPress={jest.fn()} />
        <ModalSheet title="Sheet" onClose={jest.fn()} />
      </>
    );

    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  });

  test('Back closes the top sheet, after the lower one has rendered again', async () => {
    const pressBack = installBackButton();
    const closedTitles = [];
    const app = await renderView(
      <>
        <RerenderingSheet onClose={() => closedTitles.push('Lower')} />
        <ModalSheet title="Top" onClose={() => closedTitles.push('Top')} />
      </>
    );
    await app.setOnline(false);

    await pressBack(app);

    expect(closedTitles).toEqual(['Top']);
  });
});

describe('ButtonPair', () => {
  async function renderPrimaryButton(fontScale: number) {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 360, height: 640, scale: 2, fontScale });
    await renderView(
      <ButtonPair
        secondary={{ label: 'Decline', onPress: jest.fn() }}
        primary={{ label: 'Accept', onPress: jest.fn() }}
      />
    );
    return screen.getByRole('button', { name: 'Accept' });
  }

  test('shares one row at the default text size', async () => {
    expect(await renderPrimaryButton(1)).toHaveStyle({ flex: 2 });
  });

  test('gives each button the full width with large text', async () => {
    expect(await renderPrimaryButton(2)).not.toHaveStyle({ flex: 2 });
  });
});

describe('ErrorBoundary', () => {
  const renderingError = new Error('Rendering failed');

  function BrokenView(): never {
    throw renderingError;
  }

  async function renderBrokenView() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await renderView(<BrokenView />);
    return { app, reportedErrors: app.device.crashReporter.errors.splice(0) };
  }

  test('reports a rendering error', async () => {
    const { reportedErrors } = await renderBrokenView();

    expect(reportedErrors).toEqual([renderingError]);
  });

  test('offers a restart', async () => {
    const { app } = await renderBrokenView();

    await pressControl(app, 'Restart');

    expect(app.device.appLifecycle.restartCount.getValue()).toBe(1);
  });
});
