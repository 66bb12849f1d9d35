export * from './deviceFormatter';
export * from './formatter';
export * from './FormatterProvider';
export * from './i18n';
