import fc from 'fast-check';

// One seed, so that a property fails on every machine or on none. SEED=n tries another.
fc.configureGlobal({seed: Number(process.env.SEED ?? 5186)});
