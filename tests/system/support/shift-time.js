// Preloaded into a live server, which has no clock flag, so that its tests run at any hour of any day.
const leadMs = Number(process.env.TEST_CLOCK_LEAD_MS);
const now = Date.now;
Date.now = () => now() + leadMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, subclass) =>
    Reflect.construct(RealDate, args.length ? args : [Date.now()], subclass),
});
