<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="66" android:viewportHeight="66">
  <group android:translateX="-15" android:translateY="-15">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M48 18a29 29 0 1 1-13.6 54.6l-12.2 4a2.4 2.4 0 0 1-3-3l3.7-12.1A29 29 0 0 1 48 18ZM44.5 31a3.5 3.5 0 0 1 7 0v5h5a3.5 3.5 0 0 1 0 7h-5v5a3.5 3.5 0 0 1-7 0v-5h-5a3.5 3.5 0 0 1 0-7h5ZM32.7 58.93a20 20 0 0 0 30.6 0a3 3 0 0 0-4.6-3.86a14 14 0 0 1-21.4 0a3 3 0 0 0-4.6 3.86Z" />
  </group>
</vector>
