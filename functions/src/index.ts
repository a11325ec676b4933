import './options';

export * from './admin';
export * from './assistant';
export * from './changes';
export * from './exchange';
export * from './kpi';
export * from './notifications';
export * from './orders';
export * from './planning';
export * from './session';
export * from './stock';
