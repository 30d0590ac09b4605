<!-- The mark at 96 dp, as in LaunchScreen.tsx, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="90" android:translateY="72">
        <path
            android:pathData="M6.5,25 a14,14 0 1,1 23,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="square"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#E5372B"
            android:fillType="evenOdd"
            android:pathData="M9,26 h18 a9,9 0 0,1 9,9 v27 a9,9 0 0,1 -9,9 h-18 a9,9 0 0,1 -9,-9 v-27 a9,9 0 0,1 9,-9 z
                M7,37 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,37 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M7,48 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,48 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M7,59 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z
                M21,59 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z" />
    </group>
</vector>
