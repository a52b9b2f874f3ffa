import { post, put, read, readPages, remove } from "./client";

export const postPages = (filters) => readPages("/posts", filters);
export const postById = (id) => read(`/posts/${id}`);
export const postsWithUnreadComments = () => read("/posts", { unread: true, limit: 5 });
export const commentPages = (postId) => readPages(`/posts/${postId}/comments`);

/** It names who reported, so it stays off the device. */
export const reportedPostPages = () => readPages("/moderation/posts", undefined, { secret: true });

export const createPost = (body) => post("/posts", body);
export const replacePost = (id, body) => put(`/posts/${id}`, body);
export const deletePost = (id) => remove(`/posts/${id}`);
export const restorePost = (id) => post(`/posts/${id}/restore`);
export const reportPost = (id, reason) => post(`/posts/${id}/reports`, { reason });
export const setLike = (id, liked) => (liked ? put : remove)(`/posts/${id}/like`);
export const markCommentsRead = (id) => post(`/posts/${id}/read`);

export const createComment = (postId, body) => post(`/posts/${postId}/comments`, body);
export const replaceComment = (id, body) => put(`/comments/${id}`, body);
export const deleteComment = (id) => remove(`/comments/${id}`);
