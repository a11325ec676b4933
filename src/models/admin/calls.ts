import { z } from 'zod';
import { permissions } from '../access/permissions';
import { defineCall } from '../calls/call';
import { idField } from '../core/fields';
import { emailField, nameField, postSchema, regionFields } from './fields';

/** Shown once, to be handed to its owner. The password is stored nowhere. */
export interface IssuedLogin {
  name: string;
  email: string;
  password: string;
}

const permissionList = z.array(z.enum(permissions)).max(permissions.length);
const onUser = z.object({ userId: idField });

export const companySchema = z.object({ name: nameField, ...regionFields });

export const profileSchema = z.object({
  profileId: idField,
  name: nameField,
  parentId: idField,
  permissions: permissionList,
  /** What it held when the editor was opened, so nobody undoes a change that they never saw. */
  seenPermissions: permissionList,
});

export const adminCalls = {
  'admin.saveCompany': defineCall<null>()({
    permission: ['company.manage'],
    input: companySchema,
  }),
  'admin.invite': defineCall<null>()({
    permission: ['user.manage'],
    input: postSchema.extend({ email: emailField }),
  }),
  'admin.withdrawInvitation': defineCall<null>()({
    permission: ['user.manage'],
    input: z.object({ email: emailField }),
  }),
  'admin.createLogin': defineCall<IssuedLogin>()({
    permission: ['user.manage'],
    input: postSchema.extend({ loginId: idField.max(40) }),
  }),
  'admin.issuePassword': defineCall<IssuedLogin>()({
    permission: ['user.manage'],
    input: onUser,
  }),
  'admin.editUser': defineCall<null>()({
    permission: ['user.manage'],
    input: onUser.extend(
      postSchema.extend({ active: z.boolean() }).partial().shape,
    ),
  }),
  'admin.saveProfile': defineCall<null>()({
    permission: ['profile.manage'],
    input: profileSchema,
  }),
  'admin.deleteProfile': defineCall<null>()({
    permission: ['profile.manage'],
    input: z.object({ profileId: idField }),
  }),
};
