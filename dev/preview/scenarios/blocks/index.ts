export * from './appActions';
export * from './callActions';
export * from './deviceActions';
export * from './driveActions';
export * from './libraryActions';
export * from './presets';
export * from './scenario';
