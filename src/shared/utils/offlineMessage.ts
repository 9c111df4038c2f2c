export const OFFLINE_ORDERING_MESSAGE = "You're offline – ordering needs a connection";
