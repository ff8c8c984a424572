export type User = {
  id: string;
  email: string;
  displayName: string | null;
};
