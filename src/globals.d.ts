// React Native provides this global but does not declare it.
declare const performance: { now(): number };
