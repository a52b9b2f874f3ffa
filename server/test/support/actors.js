/** Who the access table tries each route as. `classmate` is a second student of 8A. */
export const STUDENTS = ["student", "classmate", "otherStudent"];
export const TEACHERS = ["teacher", "otherTeacher", "counselor"];
export const EMPLOYEES = [...TEACHERS, "staff", "admin"];
export const MEMBERS = [...STUDENTS, ...EMPLOYEES];
export const EVERYONE = [...MEMBERS, "anonymous"];
