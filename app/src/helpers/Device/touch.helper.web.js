const still = () => {};

export const haptics = { choose: still, save: still, succeed: still, refuse: still };
