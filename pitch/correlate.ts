/** `products` is filled in runs of this many lags. */
export const LAGS_PER_PASS = 15;

/**
 * Sets `products[lag]` to the sum of `samples[i] * samples[i - lag]`, for every
 * `i` from `start` on.
 *
 * Half of the detector's time is spent here. On Hermes an array read costs
 * several multiplications, so each pass reads a sample once and slides it
 * through local variables, one for each lag.
 */
export function correlate(
  samples: Float64Array,
  start: number,
  products: Float64Array,
): void {
  const end = samples.length;
  for (let lag = 0; lag < products.length; lag += LAGS_PER_PASS) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    let sum4 = 0;
    let sum5 = 0;
    let sum6 = 0;
    let sum7 = 0;
    let sum8 = 0;
    let sum9 = 0;
    let sum10 = 0;
    let sum11 = 0;
    let sum12 = 0;
    let sum13 = 0;
    let sum14 = 0;
    let past1 = samples[start - lag - 1];
    let past2 = samples[start - lag - 2];
    let past3 = samples[start - lag - 3];
    let past4 = samples[start - lag - 4];
    let past5 = samples[start - lag - 5];
    let past6 = samples[start - lag - 6];
    let past7 = samples[start - lag - 7];
    let past8 = samples[start - lag - 8];
    let past9 = samples[start - lag - 9];
    let past10 = samples[start - lag - 10];
    let past11 = samples[start - lag - 11];
    let past12 = samples[start - lag - 12];
    let past13 = samples[start - lag - 13];
    let past14 = samples[start - lag - 14];
    for (let i = start; i < end; i++) {
      const a = samples[i];
      const past0 = samples[i - lag];
      sum0 += a * past0;
      sum1 += a * past1;
      sum2 += a * past2;
      sum3 += a * past3;
      sum4 += a * past4;
      sum5 += a * past5;
      sum6 += a * past6;
      sum7 += a * past7;
      sum8 += a * past8;
      sum9 += a * past9;
      sum10 += a * past10;
      sum11 += a * past11;
      sum12 += a * past12;
      sum13 += a * past13;
      sum14 += a * past14;
      past14 = past13;
      past13 = past12;
      past12 = past11;
      past11 = past10;
      past10 = past9;
      past9 = past8;
      past8 = past7;
      past7 = past6;
      past6 = past5;
      past5 = past4;
      past4 = past3;
      past3 = past2;
      past2 = past1;
      past1 = past0;
    }
    products[lag] = sum0;
    products[lag + 1] = sum1;
    products[lag + 2] = sum2;
    products[lag + 3] = sum3;
    products[lag + 4] = sum4;
    products[lag + 5] = sum5;
    products[lag + 6] = sum6;
    products[lag + 7] = sum7;
    products[lag + 8] = sum8;
    products[lag + 9] = sum9;
    products[lag + 10] = sum10;
    products[lag + 11] = sum11;
    products[lag + 12] = sum12;
    products[lag + 13] = sum13;
    products[lag + 14] = sum14;
  }
}
