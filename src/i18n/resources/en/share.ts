export const share = {
    title: 'Share',
    action: 'Share image',
    altitude: 'My altitude',
    passed: 'Highest milestone · {{height}}',
    mostMet: 'Met most often',
    times_one: 'once',
    times_other: '{{times}} times',
    rule: 'One minute of focus,\none metre of altitude.',
    failed: 'The image could not be shared. Try again.',
};
