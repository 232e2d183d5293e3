export const PLAIN_LYRICS = `The day leans low on the canyon wall
The radio fades to nothing at all
We left the map in a roadside bar
And steered by the heat of the nearest star

Stay for the afterglow
Drive till the engine's slow
All that we need to know
Is lit by the afterglow

The dashboard hums in a shade of red
You sing the signs that are up ahead
A hundred miles and the sky's still warm
A violet line where the hills take form

Stay for the afterglow
Nowhere we have to go
Even the night lies low
Here in the afterglow`;

export const SYNCHRONIZED_LYRICS = `[00:03.20]The harbour folds its sails away
[00:08.00]The gulls have had their say
[00:12.50]I leave one lamp above the bow
[00:17.20]So you can find me anyhow
[00:22.00]Slow water, carry what I owe
[00:27.00]Out where the cold green currents go
[00:32.40]The chain pays out, the timbers sigh
[00:37.00]A ferry hums its last goodbye
[00:42.00]I count the windows on the hill
[00:46.80]And one of them is burning still
[00:52.00]Slow water, hold me through the night
[00:57.20]I am the smallest thing in sight
[01:02.50]Row out whenever it feels right
[01:08.00]And steer towards my anchor light`;
