import {createSlice} from '@reduxjs/toolkit';

/**
 * The mail changes that the server has not confirmed, oldest first. A command is
 * `{id, type, payload, createdAt, rejection?}`; see services/sync/commandQueue.js.
 */
export const commandsSlice = createSlice({
  name: 'commands',
  initialState: [],
  reducers: {
    commandsReplaced: (commands, {payload}) => payload,
    commandSaved(commands, {payload: command}) {
      const index = commands.findIndex(({id}) => id === command.id);
      commands[index === -1 ? commands.length : index] = command;
    },
    commandRemoved: (commands, {payload: commandId}) =>
      commands.filter(({id}) => id !== commandId),
  },
});

export const {commandsReplaced, commandSaved, commandRemoved} =
  commandsSlice.actions;

export const selectCommands = commandsSlice.selectSlice;
