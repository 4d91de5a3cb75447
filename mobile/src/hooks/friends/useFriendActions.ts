import * as friendsApi from "@/api/friends";
import { useAccount } from "@/context/accountContext";
import { useQueryClient } from "@tanstack/react-query";
import type {
  FriendList,
  FriendRequest,
  NewFriendRequest,
  SentFriendRequest,
} from "@unlatch/core/contract/friends";
import { FRIEND_LIST_KEY } from "./queryKeys";
import { useRunInBackground } from "./useRunInBackground";

type FriendActions = {
  sendRequest: (request: NewFriendRequest) => Promise<SentFriendRequest>;
  acceptRequest: (request: FriendRequest) => Promise<void>;
  declineRequest: (request: FriendRequest) => Promise<void>;
  cancelRequest: (request: FriendRequest) => Promise<void>;
  removeFriend: (userId: string) => Promise<void>;
  blockPerson: (userId: string) => Promise<void>;
};

function omitPerson({ friends, incoming, outgoing }: FriendList, userId: string): FriendList {
  return {
    friends: friends.filter(({ id }) => id !== userId),
    incoming: incoming.filter(({ person }) => person.id !== userId),
    outgoing: outgoing.filter(({ person }) => person.id !== userId),
  };
}

/** Each action resolves once the cached friend list shows its result. */
export function useFriendActions(): FriendActions {
  const { api, board, nudges } = useAccount();
  const queryClient = useQueryClient();
  const runInBackground = useRunInBackground();

  async function handleAddition(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: FRIEND_LIST_KEY });
    // Nudges become possible now, so the user can tell what the permission prompt is for.
    void runInBackground(nudges.enableNotifications());
  }

  async function handleRemoval(userId: string): Promise<void> {
    await queryClient.cancelQueries({ queryKey: FRIEND_LIST_KEY });
    queryClient.setQueryData<FriendList>(
      FRIEND_LIST_KEY,
      (list) => list && omitPerson(list, userId),
    );
    void runInBackground(board.refreshBoard());
  }

  return {
    async sendRequest(request) {
      const sentRequest = await friendsApi.sendFriendRequest(api, request);
      await handleAddition();
      return sentRequest;
    },
    async acceptRequest({ id }) {
      await friendsApi.acceptFriendRequest(api, id);
      await handleAddition();
    },
    async declineRequest({ id, person }) {
      await friendsApi.declineFriendRequest(api, id);
      await handleRemoval(person.id);
    },
    async cancelRequest({ id, person }) {
      await friendsApi.cancelFriendRequest(api, id);
      await handleRemoval(person.id);
    },
    async removeFriend(userId) {
      await friendsApi.removeFriend(api, userId);
      await handleRemoval(userId);
    },
    async blockPerson(userId) {
      await friendsApi.blockPerson(api, userId);
      await handleRemoval(userId);
    },
  };
}
