/** A mono buffer, as react-native-audio-api's native half hands one over. */
export const nativeBuffer = (samples: Float32Array, sampleRate: number) => ({
  sampleRate,
  length: samples.length,
  duration: samples.length / sampleRate,
  numberOfChannels: 1,
  getChannelData: () => samples,
});

export type NativeBuffer = ReturnType<typeof nativeBuffer>;
