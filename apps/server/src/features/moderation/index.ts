export { tellAdmins, tellStaff } from './tell-staff.ts';
export { isWithheld } from './withheld.ts';
