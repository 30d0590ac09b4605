export * from './endpoints.generated';
