import fc from 'fast-check';

// Every run tries the same cases, so a failure always repeats.
fc.configureGlobal({ seed: 20260601 });
