import { BadRequestError, ServiceUnavailableError } from "../../common/errors";

/** The client receives one message for every failed check. `reason` names the check, for the log. */
export class InvalidProofError extends BadRequestError {
  constructor(readonly reason: string) {
    super("invalid_proof", "The store’s proof of purchase couldn’t be verified.");
  }
}

export class UnknownProductError extends BadRequestError {
  constructor() {
    super("unknown_product", "That purchase isn’t for anything that Unlatch sells.");
  }
}

export class StoreNotConfiguredError extends ServiceUnavailableError {
  constructor() {
    super("store_not_configured", "Purchases from this store aren’t set up yet.");
  }
}

export class StoreUnavailableError extends ServiceUnavailableError {
  constructor(readonly reason: string) {
    super("store_unavailable", "The store isn’t responding. We’ll keep trying.");
  }
}
