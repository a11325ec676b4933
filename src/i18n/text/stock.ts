import { stockRuleText } from './stockRules';

export const stockText = { ...stockRuleText };
