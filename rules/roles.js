export const ROLES = ["student", "teacher", "staff", "counselor", "admin"];

/** A counselor has every ability of a teacher. */
export const TEACHING_ROLES = ["teacher", "counselor"];

export const EMPLOYEE_ROLES = ["teacher", "staff", "counselor", "admin"];

export const teaches = (role) => TEACHING_ROLES.includes(role);
