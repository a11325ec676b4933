import './mediaMocks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import { CameraStage } from '@views/scan/CameraStage';

const camera = () => screen.UNSAFE_getByType(Camera).props;
const press = name => fireEvent.press(screen.getByRole('button', { name }));

async function openStage() {
  const onRead = jest.fn();
  render(<CameraStage clearance={0} onRead={onRead} />);
  await act(async () => {});
  return onRead;
}

test('the camera passes on what it reads, and its torch switches', async () => {
  const onRead = await openStage();
  camera().codeScanner.onCodeScanned([{ type: 'qr', value: 'label' }]);
  expect(onRead).toHaveBeenCalledWith('label');

  expect(camera().torch).toBe('off');
  press('Turn the torch on');
  expect(camera().torch).toBe('on');
});

test('a camera that fails can be started again', async () => {
  await openStage();
  act(() => camera().onError(new Error('In use')));
  expect(screen.getByText('The camera did not start')).toBeTruthy();

  await act(async () => press('Try again'));
  expect(screen.getByText('Point the camera at a QR label')).toBeTruthy();
});

test('a denied camera leads to the phone’s settings', async () => {
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    requestPermission: async () => false,
  });
  await openStage();
  await act(async () => press('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});
