const stayStill = (): void => {};

export const haptics = {
  tap: stayStill,
  success: stayStill,
  failure: stayStill,
};
