import { MAX_FRIENDS } from "@unlatch/core/social/limits";
import { ConflictError, NotFoundError } from "../../common/errors";

/** The same for a stranger, a removed friend, a blocked person and an unknown id. */
export class NotFriendError extends NotFoundError {
  constructor() {
    super("not_a_friend", "This person is not on your friends list.");
  }
}

export class UnknownRequestError extends NotFoundError {
  constructor() {
    super("unknown_request", "This request is no longer open.");
  }
}

export class FriendLimitError extends ConflictError {
  constructor() {
    super("friend_limit", `You have ${MAX_FRIENDS} friends. Remove one to add another.`);
  }
}
