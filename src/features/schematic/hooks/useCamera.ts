import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/engine/schematic/geometry';

import { type Camera, type CameraFrame, getOffsetRange } from '../utils/camera';

const TIMING = { duration: 240 };

/** Every function is a worklet, so gestures call them without leaving the UI thread. */
export interface CameraControls {
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (camera: Camera) => void;
  flingCamera: (velocity: Point, frame: CameraFrame) => void;
  /** Copies the live camera to React state, which redraws the sharp layer. */
  commitCamera: () => void;
}

interface CameraState {
  /** Changes when a gesture ends, not while it runs. */
  committedCamera: Camera;
  controls: CameraControls;
  sheetStyle: AnimatedStyle<ViewStyle>;
}

export function useCamera(initialCamera: Camera): CameraState {
  const [committedCamera, setCommittedCamera] = useState(initialCamera);
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);

  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const getCamera = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setCamera = (camera: Camera): void => {
    'worklet';
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  };

  const commitCamera = (): void => {
    'worklet';
    scheduleOnRN(setCommittedCamera, getCamera());
  };

  const animateCamera = (camera: Camera): void => {
    'worklet';
    x.set(withTiming(camera.x, TIMING));
    y.set(withTiming(camera.y, TIMING));
    scale.set(withTiming(camera.scale, TIMING));
    // The destination is known, so it is drawn while the animation runs.
    scheduleOnRN(setCommittedCamera, camera);
  };

  const flingCamera = (velocity: Point, { viewport, sheet }: CameraFrame): void => {
    'worklet';
    const xRange = getOffsetRange(viewport.width, sheet.width * scale.get());
    const yRange = getOffsetRange(viewport.height, sheet.height * scale.get());
    x.set(withDecay({ velocity: velocity.x, clamp: xRange }, commitCamera));
    y.set(withDecay({ velocity: velocity.y, clamp: yRange }, commitCamera));
  };

  const controls = { getCamera, setCamera, animateCamera, flingCamera, commitCamera };
  return { committedCamera, controls, sheetStyle };
}
