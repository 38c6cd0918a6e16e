import app from '@grassline/mobile/app.json' with { type: 'json' };

// The same app as mobile/, whose asset paths start from there.
export default JSON.parse(JSON.stringify(app).replaceAll('"./', '"../mobile/'));
