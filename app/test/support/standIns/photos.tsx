import {useEffect, useImperativeHandle} from 'react';

/** What the system answers when asked, and what it was asked to do. */
export const photos = {
  answer: 'granted',
  status: {camera: 'undetermined', library: 'undetermined'},
  resizedTo: undefined,
};

const permission = (origin, ask) => async () => {
  if (ask) photos.status[origin] = photos.answer;
  const status = photos.status[origin];
  return {status, granted: status === 'granted'};
};

export const camera = {
  Camera: {
    getCameraPermissionsAsync: permission('camera', false),
    requestCameraPermissionsAsync: permission('camera', true),
  },
  CameraView: function CameraView({ref, onCameraReady}) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({uri: 'file:///taken.heic'}),
    }));
    useEffect(onCameraReady, [onCameraReady]);
    return null;
  },
};

export const picker = {
  getMediaLibraryPermissionsAsync: permission('library', false),
  requestMediaLibraryPermissionsAsync: permission('library', true),
  launchImageLibraryAsync: async () => ({assets: [{uri: 'file:///old.heic'}]}),
};

const JPEG =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALgDJG//2Q==';

export const manipulator = {
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {
    manipulate() {
      const editing = {
        resize: size => Object.assign(photos, {resizedTo: size}) && editing,
        renderAsync: async () => ({
          width: 4032,
          saveAsync: async () => ({base64: JPEG}),
        }),
      };
      return editing;
    },
  },
};
