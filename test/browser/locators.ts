/** Returns the cards of the Sprint List. */
export const getSprintCards = (app) => app.button(/% done/)

/** Returns the titles of the editable task rows. */
export const getTaskTitles = (app) => app.button(/^Rename/)
