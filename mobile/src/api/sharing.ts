import type { Invitation, Invite, InviteReference } from '@nowlane/core';
import type { HttpClient } from './httpClient';

export type InvitationAnswer = 'accept' | 'decline';

export async function fetchSentInvites(http: HttpClient, projectId: string): Promise<Invite[]> {
  return (await http.get<Invite[]>(`/projects/${projectId}/invites`)).data;
}

export async function sendInvite(
  http: HttpClient,
  projectId: string,
  email: string,
): Promise<void> {
  await http.post(`/projects/${projectId}/invites`, { email });
}

export async function revokeInvite(http: HttpClient, { id, projectId }: Invite): Promise<void> {
  await http.delete(`/projects/${projectId}/invites/${id}`);
}

export async function removeMember(
  http: HttpClient,
  projectId: string,
  memberId: string,
): Promise<void> {
  await http.delete(`/projects/${projectId}/members/${memberId}`);
}

export async function fetchInvitations(http: HttpClient): Promise<Invitation[]> {
  return (await http.get<Invitation[]>('/invites')).data;
}

export async function previewInvitation(http: HttpClient, token: string): Promise<Invitation> {
  return (await http.post<Invitation>('/invites/preview', { token })).data;
}

export async function answerInvitation(
  http: HttpClient,
  reference: InviteReference,
  answer: InvitationAnswer,
): Promise<void> {
  await http.post(`/invites/${answer}`, reference);
}
