/** The `time` argument of the domain functions. */
export const readTime = clock => ({
  now: clock.getNow(),
  timeZone: clock.getTimeZone(),
});
