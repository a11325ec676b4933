import { assetRuleText } from './assetRules';

export const assetText = {
  ...assetRuleText,
};
