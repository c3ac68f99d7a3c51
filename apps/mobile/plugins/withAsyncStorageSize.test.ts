import withAsyncStorageSize from './withAsyncStorageSize';

it('sets the Gradle property to 512 MB, in place of an earlier value', async () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const config = withAsyncStorageSize({ name: 'Inkgrid', slug: 'inkgrid' });

  const { modResults } = await config.mods.android.gradleProperties({
    modRequest: {},
    modResults: [otherProperty, { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' }],
  });

  expect(modResults).toEqual([
    otherProperty,
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' },
  ]);
});
