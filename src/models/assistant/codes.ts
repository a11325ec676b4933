export type AssistantRefusal = never;
