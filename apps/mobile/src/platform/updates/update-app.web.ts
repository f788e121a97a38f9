export const updateApp = async () => location.reload();
